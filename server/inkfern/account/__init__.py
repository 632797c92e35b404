"""Users, their plan and account deletion."""
