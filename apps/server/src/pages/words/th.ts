import { introduction } from '@junk-market/domain/wording/introduction/th';
import { materialNames } from '@junk-market/domain/wording/materials/th';
import type { PageWords } from './en';

export const words: PageWords = {
  ...introduction,
  material: materialNames,
  per: { kg: 'ต่อ กก.', piece: 'ต่อชิ้น' },
  contact: { title: 'ติดต่อเรา', call: 'โทร', write: 'เขียนถึงเรา' },
  language: 'ภาษา',
  front: {
    start: 'เริ่มเลย',
    prices: 'ราคาวันนี้',
    materials: 'ของที่ขายได้',
    guide: 'นี่เป็นราคากลาง คนรับซื้อแต่ละคนเสนอราคาเอง',
    how: 'ใช้อย่างไร',
    collectors: 'เป็นคนรับซื้อใช่ไหม เริ่มที่นี่ได้เช่นกัน แล้วหาของเก่าใกล้คุณ',
  },
  print: {
    print: 'พิมพ์',
    poster: 'โปสเตอร์',
    leaflet: 'ใบปลิว',
    scan: 'ส่องกล้องโทรศัพท์ที่นี่',
    orOpen: 'หรือเปิด',
    free: 'ไม่ต้องโหลดแอป ไม่ต้องใช้รหัสผ่าน',
  },
};
