"""Users, sessions, sign-in mail and identity providers."""
