import { describe, expect, test } from 'vitest';
import { buildContactUrl, buildDirectionsUrl } from './links';

describe('buildContactUrl', () => {
  test.for([
    ['555-0100 x12', 'tel:5550100,12'],
    ['(555) 010-0100 ext. 12', 'tel:5550100100,12'],
    ['555.010.0100, Extension: 7', 'tel:5550100100,7'],
    ['555-0100 #4', 'tel:5550100,4'],
    ['555-0100,12', 'tel:5550100,12'],
    ['+1 (555) 010-0100', 'tel:+15550100100'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['Cell: 555-0100 after 5pm', 'tel:5550100'],
    ['555/010-0100', 'tel:5550100100'],
    ['555-0100 / 555-0101', 'tel:5550100'],
    ['555-010-0100, 555-010-0101', 'tel:5550100100'],
    ['ask at the desk', undefined],
  ])('calls %j as %s', ([phone, expected]) => {
    expect(buildContactUrl({ phone }, 'call')).toBe(expected);
  });

  test('a text omits the extension', () => {
    expect(buildContactUrl({ phone: '(555) 010-0100 ext. 12' }, 'text')).toBe('sms:5550100100');
  });

  test('prefers the mobile number', () => {
    expect(buildContactUrl({ phone: '111', mobile: '222' }, 'call')).toBe('tel:222');
  });

  test('an email address cannot add parameters to the link', () => {
    expect(buildContactUrl({ email: 'a?bcc=b@example.com' }, 'email')).toBe(
      'mailto:a%3Fbcc%3Db@example.com',
    );
  });
});

describe('buildDirectionsUrl', () => {
  const address = {
    line1: '12 Maple & Elm #2',
    city: 'Dayton',
    region: '',
    postcode: '',
    country: '',
    lat: null,
    lon: null,
  };

  test.for([
    ['ios', 'https://maps.apple.com/?daddr=39.7,0'],
    ['android', 'google.navigation:q=39.7,0'],
  ])('routes to the coordinates on %s', ([platform, expected]) => {
    expect(buildDirectionsUrl({ ...address, lat: 39.7, lon: 0 }, platform)).toBe(expected);
  });

  test('routes to the encoded text without coordinates', () => {
    expect(buildDirectionsUrl(address, 'android')).toBe(
      'google.navigation:q=12%20Maple%20%26%20Elm%20%232%2C%20Dayton',
    );
  });

  test('is undefined without an address', () => {
    expect(buildDirectionsUrl(null, 'ios')).toBeUndefined();
  });
});
