"""Places with their confirmations, ratings and photos."""
