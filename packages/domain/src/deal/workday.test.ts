import { describe, expect, it } from 'vitest';
import { DAY, HOUR, instantOf } from '../time/calendar';
import { spanAtOffset } from '../time/window';
import { planWorkday } from './workday';

// Six in the morning in Bangkok, when it is still the day before in UTC.
const OFFSET = 7 * 60;
const NOW = instantOf('2030-03-10', '06:00', OFFSET);

function pickup(name, stage, { km = 1, date = '2030-03-10', bill, ...request } = {}) {
  const local = { pickupDate: date, windowStart: '05:00', windowEnd: '17:00' };
  const window = { ...local, ...spanAtOffset(local, OFFSET) };
  return {
    name,
    request: {
      stage,
      window,
      lat: km / 111,
      lng: 0,
      reachedAt: {},
      interruptions: [],
      ratedBy: [],
      ...request,
    },
    items: [],
    acceptedQuote: { price: 1000 },
    bill,
  };
}

const plan = (...pickups) => planWorkday(pickups, { home: { lat: 0, lng: 0 } }, NOW);
const names = (pickups) => pickups.map(({ name }) => name);

describe('planWorkday', () => {
  it('puts the journey under way first, and drives on from there', () => {
    const day = plan(
      pickup('near home', 'accepted', { km: 1 }),
      pickup('far', 'accepted', { km: 8 }),
      pickup('under way', 'travelling', { km: 9 }),
      pickup('in two days', 'accepted', { date: '2030-03-12' }),
      pickup('tomorrow', 'accepted', { date: '2030-03-11' }),
      pickup('cancelled', 'cancelled'),
    );
    expect(names(day.round)).toEqual(['under way', 'far', 'near home']);
    expect(names(day.later)).toEqual(['tomorrow', 'in two days']);
    expect(day.cashToBring).toBe(3000);
  });

  it('takes a pickup whose time is in question out of the round', () => {
    const day = plan(
      pickup('asked', 'accepted', { timeProposal: { by: 'seller' } }),
      pickup('asking', 'accepted', { timeProposal: { by: 'buyer' }, date: '2030-03-12' }),
      pickup('nobody home', 'accepted', { turnedBack: 'nobodyHome' }),
      pickup('missed', 'accepted', { date: '2030-03-09' }),
      pickup('planned', 'accepted', { km: 8 }),
    );
    expect(names(day.round)).toEqual(['planned']);
    expect(names(day.onHold)).toEqual(['asked', 'asking', 'nobody home', 'missed']);
    expect(day.later).toEqual([]);
    expect(day.cashToBring).toBe(1000);
  });

  it('counts no money for a refunded sale', () => {
    const day = plan(pickup('', 'paid', { refunded: true, reachedAt: { paid: NOW } }));
    expect(day.bought.money).toBe(0);
    expect(day.toFinish).toEqual([]);
  });

  it('keeps unfinished sales apart, and brings cash only for those unpaid', () => {
    const bill = { total: 250, lines: [] };
    const day = plan(
      pickup('at the door', 'billSent', { bill, reachedAt: { arrived: NOW } }),
      pickup('old bill', 'billConfirmed', { bill, reachedAt: { arrived: NOW - DAY } }),
      pickup('handed over', 'paymentClaimed', { bill, reachedAt: { arrived: NOW - HOUR } }),
      pickup('unrated', 'paid', { bill }),
      pickup('rated', 'paid', { bill, ratedBy: ['buyer'] }),
    );
    expect(names(day.round)).toEqual(['at the door']);
    expect(names(day.toFinish)).toEqual(['old bill', 'handed over', 'unrated']);
    expect(day.cashToBring).toBe(500);
  });

  it('totals what was paid since midnight at the pickup place', () => {
    const lines = [
      { qty: 2500, unit: 'kg' },
      { qty: 3000, unit: 'piece' },
    ];
    const paid = (stage, at) =>
      pickup('', stage, { bill: { total: 2450, lines }, reachedAt: { paid: at } });
    const day = plan(
      paid('paid', NOW),
      paid('completed', NOW - 5 * HOUR),
      paid('completed', NOW - 7 * HOUR),
    );
    expect(day.bought).toEqual({ jobs: 2, weight: 5000, money: 4900 });
  });
});
