import ICAL from 'ical.js';

/** Reads the event of an iCalendar file with a parser that is independent of the app's writer. */
export function parseCalendarEvent(bytes: Uint8Array) {
  const calendar = ICAL.Component.fromString(Buffer.from(bytes).toString());
  const component = calendar.getFirstSubcomponent('vevent')!;
  const { uid, sequence, summary, description, location, startDate, endDate } = new ICAL.Event(
    component,
  );
  return {
    uid,
    sequence,
    summary,
    description,
    location,
    start: startDate.toJSDate().toISOString(),
    end: endDate.toJSDate().toISOString(),
    timeZone: startDate.zone.tzid,
    geo: component.getFirstPropertyValue('geo'),
    reminderOffset: String(
      component.getFirstSubcomponent('valarm')?.getFirstPropertyValue('trigger'),
    ),
  };
}
