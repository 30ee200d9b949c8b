/** The seeded accounts. Each signs in with the code that the mail catcher receives. */
export const LOGINS = {
  driver: {
    email: 'driver@example.com',
    displayName: 'Dana Reyes',
    about: 'has routes and messages',
  },
  idle: {
    email: 'noroutes@example.com',
    displayName: 'Sam Whitfield',
    about: 'has no routes',
  },
  disabled: {
    email: 'disabled@example.com',
    displayName: 'Alex Novak',
    about: 'is disabled',
  },
};

/** Holds the route that a stop can be reassigned to. */
export const COLLEAGUE = {
  email: 'colleague@example.com',
  displayName: 'Marcus Bell',
};

export const SEEDED_ORGANIZATION = 'lakeside';
