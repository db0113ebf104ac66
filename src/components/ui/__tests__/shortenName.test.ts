import { shortenName } from '../shortenName';

it('keeps the destination of a long road name', () => {
  expect(shortenName('แยกทางหลวงหมายเลข 3204 (กม.ที่ 11+700) - บ้านมะขามโพรง')).toBe('…บ้านมะขามโพรง');
});

it('keeps a short name whole', () => {
  expect(shortenName('Highway 32 (km 5) - Ban Pho')).toBe('Highway 32 (km 5) - Ban Pho');
});

it('keeps a long name without a destination whole', () => {
  const name = 'Bridge over the Phraya Banlue drainage canal, north side';
  expect(shortenName(name)).toBe(name);
});
