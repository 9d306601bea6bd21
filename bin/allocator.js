/**
 * After one large photo, glibc would keep tens of megabytes for each thread that handled it. This
 * has it give large blocks back. It is read only as a process starts, and other systems ignore it.
 */
export const ALLOCATOR = { MALLOC_MMAP_THRESHOLD_: '262144' };
