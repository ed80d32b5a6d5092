import type { Translation } from '../catalogue';

export const outbox: Translation<'outbox'> = {
  title: 'ยังไม่ได้ส่ง',
  count: 'รอส่ง: {{total}}',
  waiting: 'รอส่ง',
  explained: 'รายการเหล่านี้เก็บไว้ในเครื่องนี้ และจะส่งเองตามลำดับเมื่อเปิดแอปอยู่และมีสัญญาณ',
  unsaved: 'เครื่องเต็ม สิ่งที่รอส่งจะหายถ้าปิดแอป',
  command: {
    arrive: 'แจ้งว่าถึงแล้ว',
    sendBill: 'บิลของคุณ',
    rate: 'คะแนนของคุณ',
    sendMessage: 'ข้อความของคุณ',
  },
  situation: '{{what}}: ยังรอส่งอยู่ {{name}} อาจยังไม่ได้รับ',
  refused: 'ส่งไม่ได้',
  refusedWhat: '{{what}}: ส่งไม่ได้ แต่ยังเก็บไว้ในเครื่องนี้',
  seeWhy: 'ดูสาเหตุ',
  changed: 'งานเปลี่ยนไประหว่างที่รอส่ง',
  openJob: 'เปิดงาน',
  remove: 'ลบ',
  removeTitle: 'ลบออกจากเครื่องนี้ไหม',
  removeMessage: 'ไม่มีสำเนาอื่นแล้ว',
  empty: {
    title: 'ไม่มีอะไรรอส่ง',
    message: 'สิ่งที่ทำตอนไม่มีสัญญาณจะรออยู่ที่นี่จนกว่าจะส่งได้',
  },
  signOut: 'ยังไม่ได้ส่ง: {{total}} ถ้าออกจากระบบตอนนี้ รายการเหล่านี้จะหายไป',
};
