"""Finds towns, streets, addresses, postcodes and parks by name."""
