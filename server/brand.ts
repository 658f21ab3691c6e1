/** How the product shows itself in the server's pages and mails. The colours are the app's. */
export const BRAND = {
  name: 'Petrol Pay',
  ink: '#1A1A1A',
  lime: '#C8F000',
  screen: '#F9F9F9',
  border: '#EEEEEE',
  muted: '#666666',
  alarm: '#B91C1C',
  alarmGround: '#FEE2E2',
  font: 'system-ui,-apple-system,Roboto,Arial,sans-serif',
} as const;
