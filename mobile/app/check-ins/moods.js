export const MOODS = [
  { value: 'good', title: 'Good', summary: 'Today felt good' },
  { value: 'ok', title: 'OK', summary: 'Today felt OK' },
  { value: 'rough', title: 'Rough', summary: 'Today felt rough' },
];
