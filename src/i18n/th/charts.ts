import type { charts as english } from '../en/charts';

export const charts: typeof english = {
  noData: 'ไม่มีข้อมูล',
  noDataForPeriod: 'ไม่มีข้อมูลในช่วงเวลานี้',
  summary: {
    period: '{{label}} ตั้งแต่ {{start}} ถึง {{end}}',
    latest: 'ล่าสุด {{value}}',
    highest: 'สูงสุด {{value}} เมื่อ {{time}}',
    lowest: 'ต่ำสุด {{value}} เมื่อ {{time}}',
    reference: '{{label}} {{value}}',
    missing_one: 'ข้อมูลขาดหาย {{count}} ช่วง',
    missing_other: 'ข้อมูลขาดหาย {{count}} ช่วง',
  },
};
