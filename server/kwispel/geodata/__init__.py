"""Coverage area, map tiles, the geocoder and their imports."""
