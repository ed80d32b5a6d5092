import { describe, expect, it } from 'vitest';
import { nextFittingWindow, windowPresets } from './presets';
import { spanAtOffset } from './window';

const BANGKOK = 420;
const LOS_ANGELES = -480;
const inBangkok = (time) => Date.parse(`2027-03-01T${time}:00+07:00`);
const windowOf = (pickupDate, windowStart, windowEnd) => {
  const local = { pickupDate, windowStart, windowEnd };
  return { ...local, ...spanAtOffset(local, BANGKOK), timeZone: 'Asia/Bangkok' };
};

describe('windowPresets', () => {
  it('offers a part of today until half an hour before it starts', () => {
    expect(windowPresets(inBangkok('12:30'), BANGKOK)[0].name).toBe('today.afternoon');
    expect(windowPresets(inBangkok('12:31'), BANGKOK)[0].name).toBe('today.evening');
  });

  it('takes tomorrow from the clock of the place, not from UTC', () => {
    const [first] = windowPresets(Date.parse('2027-03-01T18:30:00-08:00'), LOS_ANGELES);
    expect(first).toMatchObject({
      name: 'tomorrow.morning',
      window: { pickupDate: '2027-03-02', windowStart: '09:00', windowEnd: '12:00' },
    });
  });
});

describe('nextFittingWindow', () => {
  it.each([
    ['keeps a window that is still ahead', '2027-03-09', '09:00', '10:00', '2027-03-09'],
    ['moves a past window to later today', '2027-02-20', '15:00', '10:00', '2027-03-01'],
    ['moves it to tomorrow once today is too soon', '2027-02-20', '10:15', '10:00', '2027-03-02'],
    ['skips a tomorrow that starts within minutes', '2027-02-20', '00:10', '23:50', '2027-03-03'],
  ])('%s', (_, date, windowStart, time, pickupDate) => {
    const windowEnd = windowStart < '01:00' ? '02:00' : '18:00';
    const next = nextFittingWindow(windowOf(date, windowStart, windowEnd), inBangkok(time));
    expect(next).toEqual({ pickupDate, windowStart, windowEnd });
  });
});
