<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="remote_help_label">Porchlight remote help</string>
    <string name="remote_help_summary">Lets someone you trust help with this phone during a call</string>
    <string name="remote_help_description">When you share your screen in a Porchlight call and tap Allow, the other person can tap, swipe and type on this phone. Porchlight asks you every time, and you can tap Stop at any moment.\n\nPorchlight checks which screen is open, to keep the other person out of private screens, and reads the text box they type in. It saves none of this.\n\nNever turn this on for a stranger, or for someone who says they are from a bank or tech support.</string>

    <color name="accent">#FFC24B</color>
    <color name="on_accent">#2B1D00</color>
    <color name="call_background">#0A1A36</color>
    <color name="call_end">#AD1A1A</color>
</resources>
