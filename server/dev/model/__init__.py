"""The stand-in model: an OpenAI-compatible server that needs no real model."""
