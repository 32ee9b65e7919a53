// Phone numbers are from Ofcom's ranges for fiction.
export const DEMO_CUSTOMERS = {
  raman: {
    name: 'Priya Raman',
    address: '14 Alder Lane, Bristol BS6 5QT',
    phone: '07700 900123',
    email: 'priya@raman.example',
    notes: 'Side gate, ring before arriving',
    lat: 51.4702,
    lng: -2.5931,
  },
  harbourFoods: {
    name: 'Harbour Foods Ltd',
    address: 'Unit 4, Gas Ferry Road, Bristol BS1 6UN',
    phone: '0117 496 0142',
    email: 'accounts@harbourfoods.example',
    notes: 'Ovens run from 03:00 to 11:00. No isolation before noon.',
  },
  ortega: {
    name: 'Tomás Ortega',
    address: '3 Mill Road, Bristol BS3 4DG',
    phone: '07700 900456',
    email: 'tomas@ortega.example',
  },
  lin: {
    name: 'Mei Lin',
    address: 'Orchard House, Long Ashton BS41 9LE',
    phone: '07700 900781',
    notes: 'Dog in the garden',
  },
  redcliffe: {
    name: 'Redcliffe Wharf Residents’ Management Company Limited',
    address: 'Estate Office, Redcliffe Wharf, Redcliffe Way, Bristol BS1 6SR',
    phone: '0117 496 0877 x204',
    email: 'building.manager@redcliffe-wharf-residents.example',
    notes:
      'Meter room is in the basement, with no signal. Collect the key from the concierge.',
    lat: 51.4489,
    lng: -2.5915,
  },
  school: {
    name: 'St Werburgh’s Music Academy',
    address: '40 Mina Road, Bristol BS2 9XH',
    phone: '0117 496 0310',
    email: 'office@stwerburghs.example',
    notes: 'Sign in at reception',
  },
  dental: {
    name: 'Pembroke Dental Rooms',
    address: '27 Pembroke Road, Bristol BS8 3BE',
    phone: '0117 496 0555',
  },
  farm: {
    name: 'Yew Tree Creamery',
    address: 'Highridge Road, Dundry BS41 8JT',
    phone: '07700 900264',
    email: 'hello@yewtree.example',
  },
  oneil: {
    name: 'O’Neil & Sons Joinery',
    address: '8 Feeder Road, Bristol BS2 0SB',
    phone: '0117 496 0921',
  },
  hassan: {
    name: 'Amina Hassan',
    address: '52 Greenbank Road, Bristol BS5 6EY',
    email: 'amina@hassan.example',
  },
  kowalski: {
    name: 'Piotr Kowalski',
    address: '9 Wells Road, Bristol BS4 2BS',
    phone: '07700 900638',
    notes: 'Quoted for a battery and PMU in the garage',
  },
  cafe: {
    name: 'Quayside Café',
    address: '2 Welsh Back, Bristol BS1 4SP',
    phone: '0117 496 0018',
  },
};

/** Deleted after its only site was decommissioned. */
export const DELETED_CUSTOMER_KEY = 'cafe';
