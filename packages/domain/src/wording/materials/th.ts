import type { BuiltInMaterialId } from '../../materials';

export const materialNames: Record<BuiltInMaterialId, string> = {
  newspaper: 'หนังสือพิมพ์',
  cardboard: 'กระดาษลัง',
  mixedPaper: 'กระดาษรวม',
  books: 'หนังสือ',
  petBottles: 'ขวดพลาสติกใส',
  hdpe: 'ขวดขุ่น แกลลอน',
  mixedPlastic: 'พลาสติกรวม',
  aluminiumCans: 'กระป๋องเครื่องดื่ม',
  steelCans: 'กระป๋องอาหาร',
  iron: 'เหล็ก',
  copper: 'ทองแดง',
  glassBottles: 'ขวดแก้ว',
  fridge: 'ตู้เย็น',
  washingMachine: 'เครื่องซักผ้า',
  television: 'ทีวี',
  smallElectronics: 'เครื่องใช้ไฟฟ้าเล็ก',
  batteries: 'แบตเตอรี่',
  clothes: 'เสื้อผ้า',
};
