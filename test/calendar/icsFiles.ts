export const event = (summary, ...lines) => ['BEGIN:VEVENT', `SUMMARY:${summary}`, ...lines, 'END:VEVENT'];

export const icsFile = (...events) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events.flat(), 'END:VCALENDAR', ''].join('\r\n');

export const allDay = (summary, start, end) =>
  event(summary, `DTSTART;VALUE=DATE:${start}`, `DTEND;VALUE=DATE:${end}`);

export const lesson = (summary, day, ...lines) =>
  event(summary, `DTSTART:${day}T080000Z`, `DTEND:${day}T100000Z`, ...lines);
