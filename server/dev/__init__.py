"""Development entry points and stand-ins. Nothing in `inkfern` imports this package."""
