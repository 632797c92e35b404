"""Replies for roleplay, summary and character prompts."""

import json
import random
import re

OPENINGS = (
    "*A slow smile appears, and the lantern is nudged a little closer to you.*",
    "*For a moment there is only the rain, ticking against the shutters.*",
    "*A quiet laugh escapes before it can be stopped.*",
    "*The fire settles in the grate, throwing long shadows across the floor.*",
    "*One eyebrow lifts. The silence stretches just long enough to mean something.*",
    "*Somewhere outside, a bell rings twice and falls still.*",
    "*A chair scrapes back, and a warm cup is pressed into your hands.*",
    "*The answer does not come at once. A glance goes to the door, then back to you.*",
)
LINES = (
    '"You ask that as if the answer were simple. It never has been, not here."',
    '"I wondered when you would bring that up. Sit, and I\'ll tell you what I know."',
    '"Careful. The last traveller who said that left without their boots."',
    '"I believe you. That is rather the trouble, isn\'t it?"',
    '"There is an older road, past the mill. Nobody takes it after dark."',
    '"You\'re braver than you look, and I do mean that kindly."',
    '"I made a promise once, a long way from here. I intend to keep it."',
    '"Say that again, slowly. I want to be sure I heard it right."',
)
DETAILS = (
    "*A folded map slides across the table, soft at the creases. One corner has been burned away.*",
    "*The wind shifts, carrying the smell of wet fern and woodsmoke through the open window.*",
    "*Fingers drum once against a small brass key, then close over it.*",
    "*Moths circle the lamp. Far off, something large moves through the trees and stops.*",
    "*A page turns by itself in the draught, and comes to rest on a drawing of a gate.*",
    "*The candle gutters, steadies, and burns a shade greener than before.*",
)
CLOSINGS = (
    '"So, tell me. How far are you willing to go?"',
    '"We could leave at first light. Unless you have a better idea?"',
    "\"Now it's your turn. What aren't you telling me?\"",
    '"Stay close, and if I say run, don\'t stop to ask why."',
    '"Well? Shall we find out together?"',
    '"But that can wait. When did you last eat?"',
)
REASONING = (
    "The scene is quiet, so the reply should stay in character, add one concrete detail "
    "and end with an opening for the user."
)
CHARACTER_NAMES = ("Maren Thistlewood", "Corvin Ashgrove", "Isolde Fenwick", "Tobiah Quill")
SUMMARY_PATTERN = re.compile(r"\bsummari[sz](e|es|ing)\b", re.IGNORECASE)
SPEAKER_PATTERN = re.compile(r"^([^:\n]{1,40}): (.+)$", re.MULTILINE)
INSTRUCTION_LENGTH = 200
EXCERPT_LENGTH = 80


def write_roleplay() -> str:
    opening, line, detail, closing = map(random.choice, (OPENINGS, LINES, DETAILS, CLOSINGS))
    return f"{opening}\n\n{line} {detail}\n\n{closing}"


def write_summary(transcript: str) -> str:
    turns = SPEAKER_PATTERN.findall(transcript) or [("The travellers", transcript)]
    speakers = " and ".join(list(dict.fromkeys(name for name, _ in turns))[:2])
    last_speaker, last_text = turns[-1]
    excerpt = re.sub(r'[*"]', "", last_text)[:EXCERPT_LENGTH].strip()
    return (
        f"{speakers} talked late into the evening and came to trust each other. They agreed to "
        f"take the old road at first light. The last word went to {last_speaker}: “{excerpt}”"
    )


def write_character(idea: str) -> str:
    name = random.choice(CHARACTER_NAMES)
    character = {
        "name": name,
        "description": (
            f"{name} is known by one line of rumour: {idea.strip().rstrip('.')}.\n\n"
            "Ink-stained cuffs and a weathered coat hint at years on the road, and at a debt "
            "that has never been repaid."
        ),
        "personality": "Wry, observant and slow to trust, but fiercely loyal once won over.",
        "scenario": "{{user}} shelters from a storm in the back room where {{char}} is working.",
        "firstMessage": write_roleplay(),
        "exampleMessages": "<START>\n{{user}}: Who are you?\n{{char}}: " + random.choice(LINES),
        "tags": ["fantasy", "mystery", "slow burn"],
    }
    return f"Here is the character:\n```json\n{json.dumps(character, indent=2)}\n```"


def write_reply(system_text: str, user_text: str) -> str:
    """Recognize the kind of prompt by the start of its instructions."""
    if '"firstMessage"' in system_text:
        return write_character(user_text)
    if SUMMARY_PATTERN.search((system_text or user_text)[:INSTRUCTION_LENGTH]):
        return write_summary(user_text)
    return write_roleplay()
