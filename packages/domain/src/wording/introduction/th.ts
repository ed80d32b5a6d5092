export const introduction = {
  appName: 'ตลาดของเก่า',
  tagline: 'ขายของเก่าให้คนรับซื้อที่ให้ราคาดีที่สุด',
  steps: {
    photo: 'ถ่ายรูป',
    quotes: 'เลือกราคา',
    paid: 'รับเงินหน้าบ้าน',
  },
  privacy: 'ความเป็นส่วนตัวและการติดต่อ',
};
