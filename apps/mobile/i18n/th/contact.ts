import type { Translation } from '../catalogue';

export const contact: Translation<'contact'> = {
  call: 'โทร',
  cannotOpen: 'เครื่องนี้เปิดไม่ได้ เบอร์คือ {{number}}',
  offer: 'ให้เบอร์ของฉัน',
  title: 'ให้ {{name}} โทรหาคุณไหม',
  message: 'มีแค่ {{name}} ที่เห็นเบอร์ของคุณ และแอปแสดงเฉพาะระหว่างงานนี้ แต่เขายังจดเก็บไว้ได้',
  number: 'เบอร์โทร',
  onWhatsApp: 'ทาง WhatsApp ด้วย',
  share: 'ให้เบอร์',
  shared: '{{name}} เห็นเบอร์ {{number}} ของคุณ',
  stop: 'ซ่อนเบอร์ของฉัน',
  renamed: '{{former}} เปลี่ยนชื่อเป็น {{name}} เป็นบัญชีเดิม',
};
