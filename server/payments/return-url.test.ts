import { expect, test } from 'vitest';
import { checkReturnUrl } from './return-url';

const settings = {
  publicUrl: 'https://pay.example.org',
  appReturnUrls: ['https://app.example.org/petrol', 'exp://192.0.2.7:8081'],
};

test.each([
  'petrolpay://approval-return',
  'https://pay.example.org/app/approval-return?a=1',
  'https://app.example.org/petrol',
  'https://app.example.org/petrol/done',
  'exp://192.0.2.7:8081/--/approval-return',
])('%s is allowed', (url) => {
  expect(checkReturnUrl(settings, url)).toBe(url);
});

test.each([
  '',
  '/app',
  '//other.example',
  'javascript:void 0',
  'petrolpay.other://x',
  'http://pay.example.org/',
  'https://pay.example.org:8443/',
  'https://pay.example.org.other.example/',
  'https://pay.example.org@other.example/',
  'https://app.example.org/petroleum',
  'https://app.example.org/petrol/../other',
  'exp://192.0.2.8:8081/',
])('"%s" is refused', (url) => {
  expect(() => checkReturnUrl(settings, url)).toThrow('returnUrl');
});
