"""HTML pages for browsers, and the app-link files."""
