import type { search as english } from '../en/search';

export const search: typeof english = {
  groups: { roads: 'ถนน', provinces: 'จังหวัด', places: 'สถานที่' },
  prompt: 'ค้นหาถนน จังหวัด หรือสถานที่',
  promptHint: 'พิมพ์อย่างน้อย {{minLength}} ตัวอักษร ถ้าเป็นถนน พิมพ์แค่เลข 4 หลักก็ได้',
  floodedProvinces: 'จังหวัดที่น้ำท่วมมากที่สุด',
  floodedCount: 'น้ำท่วม {{floodedCount, number}} จุด',
  showAll: 'ดูทั้ง {{resultCount}} รายการ',
  noResults: 'ไม่พบ “{{text}}”',
  noResultsHint: 'ตรวจตัวสะกด หรือลองพิมพ์เลขถนน 4 หลัก',
  clear: 'ล้างคำค้นหา',
  savedResults: 'กำลังค้นหา ผลด้านล่างมาจากข้อมูลที่บันทึกไว้ในเครื่อง',
};
