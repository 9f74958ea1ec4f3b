"""Reports, hiding and suspension."""
