<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="remote_help_label">Porchlight hulp op afstand</string>
    <string name="remote_help_summary">Iemand die u vertrouwt kan tijdens een gesprek helpen met deze telefoon</string>
    <string name="remote_help_description">Als u in een Porchlight-gesprek uw scherm deelt en op ‘Toestaan’ tikt, kan de ander op deze telefoon tikken, vegen en typen. Porchlight vraagt het u elke keer en u kunt altijd op ‘Stop’ tikken.\n\nPorchlight kijkt welk scherm open is, om de ander uit privéschermen te houden, en leest het tekstvak waarin de ander typt. Niets daarvan wordt bewaard.\n\nZet dit nooit aan voor een onbekende, of voor iemand die zegt van een bank of helpdesk te zijn.</string>
</resources>
