/** Every limit that a person can meet. Lengths count characters as people see them. */
export const limits = {
  username: 64,
  shortestPassword: 8,
  password: 256,
  displayName: 40,
  foldName: 40,
  itemName: 60,
  tripName: 60,
  careNote: 500,
  loanMessage: 300,
  incidentText: 1000,
  search: 60,
  /** A family emoji takes 25 bytes, so this admits any real text and no tower of accents. */
  bytesPerCharacter: 40,

  foldMembers: 50,
  inviteHours: 168,
  inviteCodeLength: 8,
  foldsPerAccount: 50,
  itemsPerAccount: 5000,
  tripsPerAccount: 1000,
  /** One more pushes out the device that has been idle longest. */
  devicesPerAccount: 20,

  photoBytes: 25 * 1024 * 1024,
  photoPixels: 100_000_000,
  /** The longer edge of a stored photo, and so the size that the app shrinks to. */
  photoEdge: 1600,
  photoBytesPerAccount: 2 * 1024 * 1024 * 1024,
  incidentPhotos: 4,
  incidentDays: 7,
  /** For each party, since an incident is read whole. */
  incidentComments: 100,

  pageSize: 50,
  maxPageSize: 100,
} as const;
