import re

# An unclosed block means that the output limit was reached during reasoning.
REASONING_BLOCK = re.compile(r"^\s*<think>.*?(</think>|$)", re.DOTALL)


def remove_reasoning(output: str) -> str:
    """Remove the leading `<think>` block that some models write into their text."""
    return REASONING_BLOCK.sub("", output).strip()
