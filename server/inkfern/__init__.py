"""The Inkfern API server."""
