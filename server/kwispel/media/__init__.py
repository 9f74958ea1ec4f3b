"""Image processing and storage."""
