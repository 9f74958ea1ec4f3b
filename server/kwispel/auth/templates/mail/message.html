{# Mail clients support only tables and inline styles, and block remote images. -#}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light only" />
    <title>{{ text.heading }}</title>
  </head>
  <body style="margin: 0; background: #faf3e6">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #faf3e6">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; font: 16px/24px Nunito, ui-rounded, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; color: #374151">
            <tr>
              <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #825500; font-size: 24px; font-weight: 800; color: #ffffff">
                Kwispel<span style="color: #ffc46b">.</span>
              </td>
            </tr>
            <tr>
              <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #ffffff">
                <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px; font-weight: 800; color: #111827">{{ text.heading }}</h1>
                <p style="margin: 0 0 8px; overflow-wrap: anywhere">{{ greeting }},</p>
                <p style="margin: 0 0 24px">{{ text.introduction }}</p>
                {%- if link_url %}
                <a href="{{ link_url }}" style="display: block; padding: 14px 16px; border-radius: 8px; background: #825500; font-weight: 700; color: #ffffff; text-align: center; text-decoration: none">{{ text.button_label }}</a>
                <p style="margin: 24px 0 8px">{{ text.code_label }}</p>
                {%- endif %}
                {%- if code %}
                <p style="margin: 0 0 24px; padding: 16px 0 16px 8px; border-radius: 8px; background: #faf3e6; font-size: 32px; line-height: 40px; font-weight: 800; letter-spacing: 8px; color: #633f00; text-align: center">{{ code }}</p>
                {%- endif %}
                <p style="margin: 0; padding-top: 16px; border-top: 1px solid #e5e7eb; font-size: 13px; line-height: 20px; color: #6b7280">{{ text.footnote }}</p>
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 16px 28px; font-size: 13px; line-height: 20px; color: #633f00">{{ tagline }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
