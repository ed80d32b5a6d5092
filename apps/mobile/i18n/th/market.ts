import { materialNames } from '@junk-market/domain/wording/materials/th';
import type { Translation } from '../catalogue';

export const market: Translation<'market'> = {
  offline: 'ไม่มีอินเทอร์เน็ต นี่คือข้อมูลที่เก็บไว้ในเครื่อง',
  update: {
    title: 'อัปเดตแอป',
    required: 'แอปรุ่นนี้เก่าเกินไปสำหรับตลาดนี้ ฉบับร่างของคุณยังอยู่ครบ',
    where: 'ดาวน์โหลดรุ่นใหม่จากที่ที่คุณติดตั้งแอปนี้',
    advised: 'ข้อมูลใหม่บางอย่างจะยังไม่แสดงจนกว่าจะอัปเดตแอป',
    action: 'อัปเดต',
  },
  gone: {
    title: 'ไม่มีประกาศนี้แล้ว',
    message: 'มีคนรับไปแล้ว ถูกยกเลิก หรือหมดเวลา การซื้อขายที่จบแล้วอยู่ใน “ประวัติ”',
  },
  notKept: {
    title: 'ประกาศนี้ไม่ได้อยู่ในเครื่อง',
    message: 'จะเปิดได้เมื่อมีอินเทอร์เน็ต',
  },
  refusal: {
    outOfRange: 'ค่านี้มากหรือน้อยเกินไป',
    invalidField: 'ข้อมูลขาดไปหรือไม่ถูกต้อง ตรวจแล้วลองอีกครั้ง',
    malformedBody: 'เซิร์ฟเวอร์อ่านข้อมูลนี้ไม่ได้ ลองอีกครั้ง',
    serviceDown: 'บริการที่ต้องใช้ไม่ตอบ ลองอีกครั้ง',
    storeUnavailable: 'ตอนนี้เซิร์ฟเวอร์บันทึกไม่ได้ ลองอีกครั้ง',
  },
  map: {
    zoomIn: 'ซูมเข้า',
    zoomOut: 'ซูมออก',
    recentre: 'กลับไปกลางแผนที่',
    unavailable: 'เครื่องนี้แสดงแผนที่ไม่ได้',
    group_other: 'ตรงนี้มี {{count}} ประกาศ',
    metres: '{{metres}} ม.',
  },
  category: {
    paper: 'กระดาษ',
    plastic: 'พลาสติก',
    metal: 'โลหะ',
    glass: 'แก้ว',
    electronics: 'เครื่องใช้ไฟฟ้า',
    other: 'อื่น ๆ',
  },
  material: materialNames,
};
