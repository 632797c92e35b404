"""The product catalog and verified store purchases."""
