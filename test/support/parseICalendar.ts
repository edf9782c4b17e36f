import ICAL from 'ical.js';

/** Reads the events of an exported file with ical.js. `endDate` is exclusive. */
export function parseICalendarEvents(content: string) {
  return new ICAL.Component(ICAL.parse(content)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, startDate, endDate } = new ICAL.Event(component);
    return {
      uid,
      summary,
      description,
      startDate: startDate.toString(),
      endDate: endDate.toString(),
      timestamp: String(component.getFirstPropertyValue('dtstamp')),
      transparency: component.getFirstPropertyValue('transp'),
    };
  });
}

export function getMaxLineOctetCount(content: string) {
  return Math.max(...content.split('\r\n').map((line) => Buffer.byteLength(line)));
}
