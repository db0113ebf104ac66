import type { account as english } from '../en/account';

export const account: typeof english = {
  heading: 'เจ้าหน้าที่',
  signInTitle: 'เข้าสู่ระบบเจ้าหน้าที่',
  signInRowHint: 'สำหรับเจ้าหน้าที่ของหน่วยงาน',
  signInHint: 'ใช้บัญชีเดียวกับระบบเว็บของหน่วยงาน',
  username: 'ชื่อผู้ใช้',
  password: 'รหัสผ่าน',
  showPassword: 'แสดงรหัสผ่าน',
  hidePassword: 'ซ่อนรหัสผ่าน',
  signIn: 'เข้าสู่ระบบ',
  forgotPassword: 'หากลืมรหัสผ่าน ตั้งใหม่ได้ที่ระบบเว็บ\nหรือติดต่อผู้ดูแลระบบ',
  usernameRequired: 'กรอกชื่อผู้ใช้',
  passwordRequired: 'กรอกรหัสผ่าน',
  failure: {
    wrongPassword: 'ชื่อผู้ใช้หรือรหัสผ่านไม่ถูกต้อง',
    noStaffAccess: 'บัญชีนี้ไม่มีสิทธิ์เจ้าหน้าที่',
    throttled: 'ลองหลายครั้งเกินไป รอสักครู่แล้วลองใหม่',
    offline: 'ไม่มีการเชื่อมต่อ ต้องต่ออินเทอร์เน็ตก่อนเข้าสู่ระบบ',
    unreachable: 'ติดต่อเซิร์ฟเวอร์ไม่ได้ ลองใหม่อีกครั้ง',
    unavailable: 'เข้าสู่ระบบไม่ได้ชั่วคราว ลองใหม่อีกครั้ง',
  },
  publicView: 'มุมมองประชาชน',
  publicViewHint: 'ดูแบบที่ผู้ใช้ทางเห็น โดยไม่ต้องออกจากระบบ',
  signOut: 'ออกจากระบบ',
  signOutTitle: 'ออกจากระบบหรือไม่',
  signOutMessage: 'ข้อมูลเจ้าหน้าที่ทั้งหมดจะถูกลบจากเครื่องนี้ ส่วนจุดที่ปักหมุดยังอยู่',
};
