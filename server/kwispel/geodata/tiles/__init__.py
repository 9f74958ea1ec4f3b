"""Renders and caches the raster tiles of the basemap."""
