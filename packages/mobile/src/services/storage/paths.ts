// The directory layout of device storage. Every file belongs to one user.

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** Rides that exist only on this device. They outlast a sign-out. */
export function getRideDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/rides`;
}

/** Copies of server data. A sign-out removes them. */
export function getCacheDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/cache`;
}
