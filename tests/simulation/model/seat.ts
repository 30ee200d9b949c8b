/** One driver on one phone: the owner of one database and its queue. */
export type Seat = string;

export const seatOf = (phone: string, driverId: string): Seat =>
  `${phone}/${driverId}`;

export const driverOf = (seat: Seat) => seat.split('/')[1];

/** How a tap ended. After a kill the driver cannot know whether it was saved, so either is right. */
export type Ending = 'saved' | 'refused' | 'killed';
