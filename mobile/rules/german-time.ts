// Receipts and tickets carry German time, wherever the phone's clock is set.

const formatter = (options: Intl.DateTimeFormatOptions): ((time: string) => string) => {
  const format = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Berlin', ...options });
  return (time) => format.format(new Date(time));
};

export const formatMonth = formatter({ month: 'long', year: 'numeric' });
export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
const formatClock = formatter({ hour: '2-digit', minute: '2-digit', hour12: false });

export const formatDateTime = (time: string): string => `${formatDate(time)}, ${formatClock(time)}`;
