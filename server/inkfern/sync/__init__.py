"""Cloud sync of opaque records and avatars."""
