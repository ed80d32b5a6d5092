// Steps that several tests share.
import { phone } from '../phone/state';
import { market } from './market';
import { eventually, press } from './user';

export async function photo() {
  return new Uint8Array((await market.about()).photo);
}

export async function takePhoto() {
  phone.picker.outcomes.push([await photo()]);
  await press('Take photo');
}

/** Waits until the person's feed has a document of this type that matches `wanted`. */
export function received(person, type, wanted = {}) {
  return eventually(async () => {
    const newest = (await market.documents(person, type)).at(-1);
    expect(newest).toMatchObject(wanted);
    return newest;
  });
}
