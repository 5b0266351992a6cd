const MMAP_THRESHOLD_BYTE_COUNT: libc::c_int = 2 * 1024 * 1024;

/// Makes glibc return large buffers to the system when they are freed, libpq's included. By default
/// it raises the threshold to 32 MiB, and each thread's arena then retains several freed blobs.
pub fn configure_allocator() {
    // SAFETY: `mallopt` takes no pointers, and is called before any other thread starts.
    unsafe {
        libc::mallopt(libc::M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTE_COUNT);
        libc::mallopt(libc::M_TRIM_THRESHOLD, 2 * MMAP_THRESHOLD_BYTE_COUNT);
    }
}
