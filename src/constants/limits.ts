/** The server's limit for an uploaded image. Checking it here saves a refused upload. */
export const MAX_IMAGE_BYTE_COUNT = 15 * 1024 * 1024;
