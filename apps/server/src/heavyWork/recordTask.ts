import type { Language } from '@tenon/domain';
import type { RecordContents } from '../records/contents';
import { drawRecord } from '../records/pdf/drawRecord';

export interface RecordTask {
  contents: RecordContents;
  language: Language;
}

export default function recordTask({ contents, language }: RecordTask): Promise<Buffer> {
  return drawRecord(contents, language);
}
