import type { Translation } from '../catalogue';

export const history: Translation<'history'> = {
  title: 'ประวัติ',
  empty: {
    title: 'ยังไม่มีการซื้อขาย',
    seller: 'เมื่อขายครั้งแรกแล้ว จะเห็นที่นี่ว่าได้เงินและรีไซเคิลไปเท่าไร',
    buyer: 'เมื่อจบงานแรกแล้ว จะเห็นที่นี่ว่าจ่ายและรับซื้อไปเท่าไร',
  },
  year: '12 เดือนล่าสุด',
  money: {
    seller: 'คุณได้เงิน',
    buyer: 'คุณจ่ายไป',
  },
  sales_other: 'ซื้อขาย {{count}} ครั้ง',
  recycled: 'รีไซเคิลแล้ว',
  co2Avoided: 'ลด CO₂ ได้',
  measure: {
    weight: 'กิโล',
    money: 'เงิน',
    co2Kg: 'CO₂',
  },
  byMonth: 'รายเดือน',
  co2Source: 'CO₂ เป็นค่าประมาณจาก WARM v15 ของ EPA สหรัฐฯ ไม่นับวัสดุที่ไม่มีค่าในนั้น',
  byDay: 'ยอดรวมรายวัน',
  byMaterial: 'ยอดรวมตามวัสดุ',
  pair: '{{first}} · {{second}}',
  row: {
    seller: 'คุณได้รับแล้ว',
    buyer: 'คุณจ่ายแล้ว',
    refunded: 'คืนเงินแล้ว',
    donation: 'บริจาค',
  },
  earlier: 'ดูรายการก่อนหน้า',
  receipt: {
    title: 'ใบเสร็จ',
    number: 'เลขที่ใบเสร็จ',
    date: 'วันที่',
    paidBy: 'วิธีจ่าย',
    method: {
      cash: 'เงินสด',
      card: 'บัตร',
      transfer: 'โอน',
    },
    total: {
      seller: 'คุณได้รับแล้ว',
      buyer: 'คุณจ่ายแล้ว',
    },
    printedTotal: 'จ่ายให้คนขาย',
    refunded: 'ยอดที่จ่ายด้วยบัตรนี้คืนเงินแล้ว',
    print: 'พิมพ์',
    share: 'แชร์',
    failed: 'เครื่องนี้ทำไม่ได้ ลองอีกปุ่มหนึ่ง',
  },
  record: {
    title: 'ผลงาน',
    jobsDone: 'งานที่สำเร็จ',
    turnedUp: 'มาตามนัด',
    paidAsQuoted: 'จ่ายตามที่เสนอ',
    share: '{{part}} จาก {{whole}}',
    verified: 'ผู้ดูแลตลาดตรวจสอบแล้ว',
    comments: 'คนอื่นว่าอย่างไร',
    noComments: 'ยังไม่มีความเห็น',
    by: {
      seller: 'คนขาย {{month}}',
      buyer: 'คนรับซื้อ {{month}}',
    },
    earlier: 'ดูความเห็นก่อนหน้า',
    gone: {
      title: 'คนนี้ไม่อยู่แล้ว',
      message: 'บัญชีของเขาปิดไปแล้ว',
    },
  },
};
