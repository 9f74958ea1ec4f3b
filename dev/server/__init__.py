"""The server as it runs in development and in end-to-end tests: demo data and stand-ins."""
