"""The signed-in member's own data: profile, contributions, export and deletion."""
