<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="remote_help_label">Aide à distance Porchlight</string>
    <string name="remote_help_summary">Permet à une personne de confiance de vous aider sur ce téléphone pendant un appel</string>
    <string name="remote_help_description">Quand vous partagez votre écran dans un appel Porchlight et touchez «\u00a0Autoriser\u00a0», l’autre personne peut toucher, faire défiler et écrire sur ce téléphone. Porchlight demande votre accord à chaque fois, et vous pouvez toucher «\u00a0Arrêter\u00a0» à tout moment.\n\nPorchlight vérifie quel écran est ouvert, pour protéger les écrans privés, et lit la zone de texte où la personne écrit. Rien de cela n’est conservé.\n\nN’activez jamais ceci pour un inconnu, ni pour quelqu’un qui dit appeler d’une banque ou d’un service technique.</string>
</resources>
