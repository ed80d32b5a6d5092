import type { Translation } from '../catalogue';

export const inbox: Translation<'inbox'> = {
  title: 'กล่องเข้า',
  unread: 'ใหม่',
  markAllRead: 'อ่านแล้วทั้งหมด',
  opening: 'ประกาศ',
  empty: {
    title: 'ยังไม่มีอะไร',
    seller: 'ราคาที่เสนอ ข้อความ และข่าวนัดรับของจะมาที่นี่',
    buyer: 'ประกาศใกล้คุณและคำตอบจากคนขายจะมาที่นี่',
  },
};
