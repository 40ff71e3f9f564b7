const MB = 1024 * 1024;

export const limits = {
  shortestPassword: 10,
  passwordLength: 256,
  usersPerRequest: 1_000,
  nameLength: 200,
  labelLength: 1_000,
  messageLength: 2_000,
  commentLength: 2_000,
  textAnswerLength: 20_000,
  photoBytes: 5 * MB,
  photoLongSide: 1_600,
  questionsPerTemplate: 200,
  optionsPerQuestion: 100,
  skillsPerFramework: 2_000,
  supervisorsPerRole: 20,
  highlightsPerCohort: 2_000,
  highlightYears: 5,
  changesPerRequest: 500,
  changesRequestBytes: 2 * MB,
  importBytes: 10 * MB,
  importRows: 20_000,
} as const;
