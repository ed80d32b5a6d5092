import { introduction } from '@junk-market/domain/wording/introduction/th';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  google: 'เข้าสู่ระบบด้วย Google',
  busy: 'กำลังเข้าสู่ระบบ…',
  failed: 'เข้าสู่ระบบไม่ได้ ลองอีกครั้ง',
  expired: 'เข้าสู่ระบบอีกครั้งเพื่อใช้ต่อ ฉบับร่างของคุณยังอยู่',
  language: 'ภาษา',
  languageFailed: 'ดาวน์โหลดภาษานี้ไม่ได้ ตรวจดูอินเทอร์เน็ต แล้วลองอีกครั้ง',
  privacy: introduction.privacy,
  tryOut: {
    title: 'โหมดทดลอง',
    about: 'ระบบนี้ทำงานบนคอมพิวเตอร์ของคุณเท่านั้น ใครจะเข้าด้วยชื่ออะไรก็ได้',
    samples: 'ลองเป็นผู้ใช้ตัวอย่าง',
    seller: 'คนขาย',
    buyer: 'คนรับซื้อ',
    name: 'หรือพิมพ์ชื่ออะไรก็ได้',
    nameMissing: 'พิมพ์ชื่อก่อน',
    signIn: 'เข้าสู่ระบบ',
    secondWindow: 'ลองเป็นอีกฝ่ายในหน้าต่างใหม่',
  },
};
