// An undefined locale is the phone's. The formatters are shared because they are slow to create.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const currentYearDateFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
const otherYearDateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

export function formatTime(date: Date): string {
  return timeFormat.format(date);
}

/** Names the weekday within the year of `currentDate`, and the year outside it. */
export function formatDate(date: Date, currentDate: Date): string {
  const isCurrentYear = date.getFullYear() === currentDate.getFullYear();
  return (isCurrentYear ? currentYearDateFormat : otherYearDateFormat).format(date);
}

/** Compares calendar days in the phone's time zone. */
export function isSameDay(firstDate: Date, secondDate: Date): boolean {
  return firstDate.toDateString() === secondDate.toDateString();
}
