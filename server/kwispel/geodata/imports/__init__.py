"""Loads the bundled data and OpenStreetMap extracts into the database."""
