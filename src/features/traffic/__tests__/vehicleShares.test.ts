import { createDisplayContext } from '../../../../__integration__/support/displayContext';
import { listVehicleShares } from '../vehicleShares';

const { t } = createDisplayContext();

it('orders the types by count, with their fractions', () => {
  expect(listVehicleShares({ bus: 25, car: 75 }, t)).toMatchObject([
    { label: 'Car', fraction: 0.75 },
    { label: 'Bus', fraction: 0.25 },
  ]);
});

it('shows an unknown type as written', () => {
  expect(listVehicleShares({ 'e-tan: 4.wheel': 3 }, t)).toMatchObject([{ label: 'e-tan: 4.wheel' }]);
});

it('lists nothing when no vehicle was classified', () => {
  expect(listVehicleShares({ car: 0 }, t)).toEqual([]);
});
