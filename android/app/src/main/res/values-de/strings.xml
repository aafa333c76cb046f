<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="remote_help_label">Porchlight Fernhilfe</string>
    <string name="remote_help_summary">Eine vertraute Person kann während eines Anrufs an diesem Handy helfen</string>
    <string name="remote_help_description">Wenn Sie in einem Porchlight-Anruf Ihren Bildschirm teilen und auf „Erlauben“ tippen, kann die andere Person auf diesem Handy tippen, wischen und schreiben. Porchlight fragt Sie jedes Mal, und Sie können jederzeit auf „Stopp“ tippen.\n\nPorchlight prüft, welche Ansicht geöffnet ist, um private Bereiche zu schützen, und liest das Textfeld, in das die Person schreibt. Nichts davon wird gespeichert.\n\nSchalten Sie das nie für Fremde ein, auch nicht für jemanden, der angeblich von einer Bank oder einem Kundendienst ist.</string>
</resources>
