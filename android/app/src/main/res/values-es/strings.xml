<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="remote_help_label">Ayuda a distancia de Porchlight</string>
    <string name="remote_help_summary">Permite que alguien de confianza le ayude con este teléfono durante una llamada</string>
    <string name="remote_help_description">Cuando comparte su pantalla en una llamada de Porchlight y toca «Permitir», la otra persona puede tocar, deslizar y escribir en este teléfono. Porchlight le pregunta cada vez y usted puede tocar «Parar» en cualquier momento.\n\nPorchlight comprueba qué pantalla está abierta, para proteger las pantallas privadas, y lee el cuadro de texto en el que escribe esa persona. No guarda nada de esto.\n\nNo active esto nunca para un desconocido, ni para alguien que diga ser de un banco o de un servicio técnico.</string>
</resources>
