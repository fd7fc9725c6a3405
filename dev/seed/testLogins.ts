export const TEST_LOGINS = {
  lena: {
    email: 'lena@example.com',
    name: 'Lena',
    description: 'Owner of “Birthday 40”',
  },
  tom: { email: 'tom@example.com', name: 'Tom', description: 'Co-host of “Birthday 40”' },
  mira: {
    email: 'mira@example.com',
    name: 'Mira',
    description: 'Guest of “Birthday 40”',
  },
};
